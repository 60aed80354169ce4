import { useState } from 'react';

import { useKindergartenLabels } from '@/components/roster/useChildLabel';
import { foldText, type Membership } from '@sprout/core';

const plain = (text: string): string =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

interface MemberSearch {
  text: string;
  setText: (text: string) => void;
  /** Whether every typed word is in the member's name, number or address, or a child's name. */
  matches: (member: Membership) => boolean;
  /** A parent's children by name. */
  childrenOf: (member: Membership) => string;
}

export const useMemberSearch = (): MemberSearch => {
  const [text, setText] = useState('');
  const labelOf = useKindergartenLabels();
  const words = plain(text).split(/\s+/);
  const childrenOf = ({ children = [] }: Membership) => children.map(labelOf).join(', ');

  return {
    text,
    setText,
    childrenOf,
    matches: ({ displayName, phoneOrEmail, children = [] }) => {
      const known = plain(
        [
          displayName,
          phoneOrEmail,
          phoneOrEmail.replace(/\D/g, ''),
          ...children.map(child => child.name),
        ].join(' ')
      );
      return words.every(word => known.includes(word));
    },
  };
};
