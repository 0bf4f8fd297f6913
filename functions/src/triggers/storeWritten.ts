import { purgeStore } from '../deletion/purgeStore';
import type { ServerContext } from '../dependencies';
import { scheduleOrphanCheck } from '../media/photoCleanup';
import { projectCatalogue, projectStore } from '../projection/projectStore';
import { sourceStoreSchema } from '../projection/sourceDocuments';
import { findChangedFields, type DocumentChange } from './documentChange';

const PROJECTED_FIELDS = Object.keys(sourceStoreSchema.shape);

export async function handleStoreWritten(
  context: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const { before, after } = change;
  if (after.get('deleted_at')) return purgeStore(context.firestore, after.id);

  const changedFields = findChangedFields(change, PROJECTED_FIELDS);
  // The description is the only public field that listings do not repeat.
  if (changedFields.some((field) => field !== 'description')) {
    const cityIds = [before, after].flatMap((snapshot) => snapshot.get('city_id') ?? []);
    await projectCatalogue(context, after.id, cityIds);
  } else if (changedFields.length > 0) {
    await projectStore(context, after.id);
  }

  if (changedFields.includes('logo_url') && before.get('logo_url')) {
    await scheduleOrphanCheck(context.firestore, after.id, [before.get('logo_url')]);
  }
}
