import type { Schemas } from '../../src/api/types';
import type { ApiAccount } from '../api/apiAccount';

export const sampleWebsiteDraft: Schemas['WebsiteDraft'] = {
  bio: 'I have helped families in Surat choose life and health cover since 2014. I explain every plan in plain words, remind you before each premium is due, and stay with your family through a claim.',
  planIds: ['term-plan', 'lic-715', 'lic-774'],
};

export async function seedDemoData({ apiClient }: ApiAccount): Promise<void> {
  await apiClient.put('/website/priya-shah-surat', sampleWebsiteDraft);
  await apiClient.post('/website/priya-shah-surat/publish');
}
