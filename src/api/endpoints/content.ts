import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

export type Content = Schemas['Content'];
export type ContentKind = Schemas['ContentKind'];
export type ContentPage = Schemas['ContentPage'];
export type ContentOfKind<Kind extends ContentKind> = Extract<
  Content,
  { kind: Kind }
>;

export async function getContentPage(
  apiClient: AxiosInstance,
  params: { kind: ContentKind; since: string | null },
): Promise<ContentPage> {
  const response = await apiClient.get<ContentPage>('/content', { params });
  return response.data;
}
