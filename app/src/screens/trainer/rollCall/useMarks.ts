import {
  getAttendance,
  markAttendance,
  type RollCallRow,
  saveRollCall,
} from '@gym/core/sessions/attendanceApi';
import { SESSION_LIMITS } from '@gym/core/sessions/limits';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { showToast } from '../../../components/ui/toast';
import { refusalText } from '../../../i18n/refusalText';
import { t } from '../../../i18n/translate';
import { call } from '../../../services/api/call';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';

interface Marks {
  isTicked: (row: RollCallRow) => boolean;
  mark: (row: RollCallRow, present: boolean) => void;
  /** Turns the ticks of those who only joined into marks. */
  confirmation: UseMutationResult<void, Error, void>;
}

/** A tick shows at once. Marks are sent in order, and one that fails is undone. */
export function useMarks(sessionId: string): Marks {
  const { studioId } = useStudio();
  const params = { studioId, sessionId };
  const [ticks, setTicks] = useState<Record<string, boolean | undefined>>({});
  const sending = useRef(Promise.resolve());
  const { mutateAsync: sendMark } = useCommand(markAttendance);
  const { mutateAsync: sendMarks } = useCommand(saveRollCall);

  function mark(
    { membershipId, displayName }: RollCallRow,
    present: boolean
  ): void {
    const show = (tick?: boolean): void =>
      setTicks((old) => ({ ...old, [membershipId]: tick }));
    show(present);
    sending.current = sending.current.then(async () => {
      try {
        await sendMark({
          params: { ...params, membershipId },
          body: { present },
        });
      } catch (error) {
        show(undefined);
        const name = displayName ?? t('attendance.unnamed');
        showToast(
          t('attendance.rollCall.notSaved', {
            name,
            reason: refusalText(error),
          }),
          { tone: 'bad' }
        );
      }
    });
  }

  const confirmation = useMutation({
    async mutationFn() {
      await sending.current;
      // The list on screen may be narrowed by a search or cut off by paging.
      const { attendees } = await call(getAttendance, { params });
      const marks = attendees
        .filter((person) => person.mark === null && person.joinedAt !== null)
        .map(({ membershipId }) => ({ membershipId, present: true }));
      do {
        await sendMarks({
          params,
          body: { marks: marks.splice(0, SESSION_LIMITS.marksPerCall) },
        });
      } while (marks.length > 0);
    },
  });

  return {
    isTicked: (row) => ticks[row.membershipId] ?? row.ticked,
    mark,
    confirmation,
  };
}
