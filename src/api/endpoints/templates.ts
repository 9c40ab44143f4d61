import type { AxiosInstance } from 'axios';
import type { Language } from '../../i18n/languages';
import type { Schemas } from '../types';

export type Template = Schemas['Template'];
export type TemplatePage = Schemas['TemplatePage'];
export type Occasion = Schemas['Occasion'];

export interface TemplateFilter {
  category?: Template['category'];
  language?: Language;
  type?: Template['mediaType'];
  search?: string;
  occasionId?: string;
  tag?: string;
  designId?: string;
}

export async function getTemplatePage(
  apiClient: AxiosInstance,
  filter: TemplateFilter,
  page?: number,
): Promise<TemplatePage> {
  const response = await apiClient.get<TemplatePage>('/templates', {
    params: { ...filter, page },
  });
  return response.data;
}

export async function getTemplate(
  apiClient: AxiosInstance,
  templateId: string,
): Promise<Template> {
  const response = await apiClient.get<Template>(
    `/templates/${encodeURIComponent(templateId)}`,
  );
  return response.data;
}

export async function getOccasions(
  apiClient: AxiosInstance,
): Promise<Occasion[]> {
  const response = await apiClient.get<{ items: Occasion[] }>('/occasions');
  return response.data.items;
}
