import { PrivateImage } from '@/components/photos/PrivateImage';
import { Avatar } from '@/components/ui';

interface ChildAvatarProps {
  child: { name: string; photoUrl: string | null };
  size?: number;
}

export const ChildAvatar = ({ child: { name, photoUrl }, size }: ChildAvatarProps) => (
  <Avatar name={name} icon={name.trim() ? undefined : 'happy-outline'} size={size}>
    {photoUrl ? <PrivateImage photo={photoUrl} /> : null}
  </Avatar>
);
