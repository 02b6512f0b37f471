import { router } from 'expo-router';

/** The route's `id` until the first save. */
export const NEW_QUOTATION_ID = 'new';

/** Opens the editor, adding the line of `calculationId` if given. `navigate` makes a double tap open one screen. */
export function openEditor(id: string, calculationId?: string): void {
  router.navigate({ pathname: '/quotes/[id]', params: calculationId ? { id, calculationId } : { id } });
}

export function openPreview(id: string): void {
  router.navigate({ pathname: '/quotes/[id]/preview', params: { id } });
}
