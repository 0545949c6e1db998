import { Refusal } from '@gym/core/api/refusals';
import {
  addMovements,
  lookUpMovements,
  updateMovement,
} from '@gym/core/library/api';
import type { MovementDetails } from '@gym/core/library/schemas';

import { call } from '../../../services/api/call';
import { refreshReads } from '../../../services/api/queryClient';
import { renameInDrafts } from '../../../store/pathDrafts';

/** An entry as its form began. Without an id, it is not in the library yet. */
export type MovementStart = MovementDetails & { id?: string };

export async function saveMovement(
  studioId: string,
  start: MovementStart,
  details: MovementDetails
): Promise<void> {
  const params = { studioId };
  if (start.id) {
    // Only what changed, so that another admin's new video is not undone.
    const changed = Object.entries(details).filter(
      ([field, value]) => value !== start[field as keyof MovementDetails]
    );
    await call(updateMovement, {
      params: { studioId, movementId: start.id },
      body: Object.fromEntries(changed),
    });
  } else {
    const { movements } = await call(lookUpMovements, {
      params,
      body: { names: [details.name] },
    });
    if (movements.length > 0) throw new Refusal('name_taken');
    await call(addMovements, { params, body: { movements: [details] } });
  }
  if (start.name !== details.name)
    await renameInDrafts(start.name, details.name);
  refreshReads();
}
