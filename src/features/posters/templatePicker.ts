import type { Template } from '../../api/endpoints/templates';
import { navigationRef } from '../../navigation/navigationRef';
import { waitUntilClosed } from '../../navigation/waitUntilClosed';

let pickedTemplate: Template | null = null;

export function finishTemplatePicker(template: Template): void {
  pickedTemplate = template;
  navigationRef.goBack();
}

/** Opens the gallery of image templates. Resolves to null when the user closes it. */
export async function pickTemplate(): Promise<Template | null> {
  pickedTemplate = null;
  navigationRef.navigate('TemplatePicker');
  await waitUntilClosed(['TemplatePicker']);
  return pickedTemplate;
}
