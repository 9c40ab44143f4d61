import { getFormPath } from '../../../content/reference/forms/definition.js';
import {
  PRINTABLE_FORMS,
  STARTER_CONTENT,
} from '../../../content/reference/index.js';
import { writeCachedRender } from '../../seed/renderCache.js';
import type { Seeder } from '../../seed/types.js';
import { readFormRenderSource, renderFormPdf } from './formPdf.js';
import { insertMissingContent } from './repository.js';

export const seedContent: Seeder = async context => {
  for (const [index, form] of PRINTABLE_FORMS.entries()) {
    await writeCachedRender(
      context,
      getFormPath(form),
      await readFormRenderSource(form),
      () => renderFormPdf(form),
    );
    context.reportProgress(index + 1, PRINTABLE_FORMS.length);
  }
  await insertMissingContent(context.database, STARTER_CONTENT);
};
