import { useState } from 'react';

import { QueryView } from '@/components/common';
import {
  Button,
  InlineMessage,
  ListRow,
  RowGroup,
  Segmented,
  Sheet,
  Text,
  Titled,
} from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useWholeList } from '@/hooks/useApiList';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { useClasses } from '@/hooks/useClasses';
import { useDownload } from '@/hooks/useDownload';
import { useMembership, useSession } from '@/store/session';
import { countOf } from '@/utils/wording';
import { type Child, LIMITS } from '@sprout/core';

import { ChildAvatar } from './ChildAvatar';
import { useKindergartenLabels } from './useChildLabel';

const THIS_COMPUTER = /\/\/(localhost|127\.0\.0\.1|\[::1\])(:|\/|$)/;
const PER_CHILD = choicesOf({ 1: 'One', 2: 'Two, for two parents' } as Record<string, string>);

interface SlipsSheetProps {
  /** Without one, every class in use. */
  classId?: string;
  onClose: () => void;
}

/** The children who have no family in the app, and for the principal their invitations to print. */
export const SlipsSheet = ({ classId, onClose }: SlipsSheetProps) => {
  const { kindergartenId } = useMembership();
  const server = useSession(session => session.server);
  const mayInvite = useCan('member.manage');
  const { open } = useClasses();
  const labelOf = useKindergartenLabels();
  const [perChild, setPerChild] = useState('1');
  const query = useWholeList('listChildren', {
    ...(classId ? { classId } : { kindergartenId }),
    withoutGuardian: true,
  });
  const make = useApiWrite(classId ? 'createClassSlips' : 'createKindergartenSlips');
  const download = useDownload(classId ? 'getClassSlipsPdf' : 'getKindergartenSlipsPdf');
  const waiting = query.data?.filter(child => open.some(({ id }) => id === child.classId));

  const print = async () => {
    const id = classId ?? kindergartenId;
    if ((await make.run({ id, perChild: Number(perChild) })).ok) await download.run({ id, server });
  };

  const childRows = (children: Child[]) =>
    children.map(child => (
      <ListRow key={child.id} leading={<ChildAvatar child={child} />} title={labelOf(child)} />
    ));
  const classRows = (children: Child[]) =>
    open.flatMap(({ id, name }) => {
      const { length } = children.filter(child => child.classId === id);
      return length > 0 ? (
        <ListRow key={id} title={name} subtitle={countOf(length, 'child', 'children')} />
      ) : (
        []
      );
    });

  return (
    <Sheet
      visible
      title="Invitations for families"
      onClose={onClose}
      footer={
        mayInvite &&
        !!waiting?.length && (
          <>
            <InlineMessage
              tone="mid"
              text={
                THIS_COMPUTER.test(server)
                  ? `The slips would lead to ${server}, which only this computer can open. Print them from the address that families will use.`
                  : null
              }
            />
            <InlineMessage text={make.message} />
            <Button
              title="Print slips"
              icon="print-outline"
              loading={make.busy || download.busy}
              onPress={print}
            />
          </>
        )
      }
    >
      <QueryView
        query={{ ...query, data: waiting }}
        empty={{
          icon: 'people-outline',
          title: 'Nobody is waiting',
          message: 'A slip is printed for each child who has no family in the app.',
        }}
      >
        {children => (
          <>
            <Text color="muted">
              {mayInvite
                ? `Each slip links one parent to one child, and works for ${LIMITS.inviteDays} days. Slips that were printed before keep their codes.`
                : 'The principal can print an invitation for each of these families.'}
            </Text>
            {mayInvite && (
              <Segmented
                label="Slips for each child"
                options={PER_CHILD}
                value={perChild}
                onChange={setPerChild}
              />
            )}
            <Titled title={`No family in the app: ${children.length}`}>
              <RowGroup>{classId ? childRows(children) : classRows(children)}</RowGroup>
            </Titled>
          </>
        )}
      </QueryView>
    </Sheet>
  );
};
