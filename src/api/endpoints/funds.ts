import type { AxiosInstance } from 'axios';
import type { Schemas } from '../types';

export type Fund = Schemas['Fund'];
export type FundPage = Schemas['FundPage'];

export interface FundFeed {
  fund: Fund;
  navs: Schemas['NavPoint'][];
  dividends: Schemas['Dividend'][];
}

export async function searchFunds(
  apiClient: AxiosInstance,
  search: string,
): Promise<FundPage> {
  const response = await apiClient.get<FundPage>('/funds', {
    params: { search },
  });
  return response.data;
}

async function getAllPages<Item>(
  apiClient: AxiosInstance,
  path: string,
  page = 1,
): Promise<Item[]> {
  const { data } = await apiClient.get<{
    items: Item[];
    nextPage: number | null;
  }>(path, { params: { page } });
  return data.nextPage === null
    ? data.items
    : data.items.concat(
        await getAllPages<Item>(apiClient, path, data.nextPage),
      );
}

/** Loads a fund with its complete NAV and dividend history. */
export async function getFundFeed(
  apiClient: AxiosInstance,
  code: string,
): Promise<FundFeed> {
  const path = `/funds/${encodeURIComponent(code)}`;
  const [fundResponse, navs, dividends] = await Promise.all([
    apiClient.get<Fund>(path),
    getAllPages<Schemas['NavPoint']>(apiClient, `${path}/navs`),
    getAllPages<Schemas['Dividend']>(apiClient, `${path}/dividends`),
  ]);
  return { fund: fundResponse.data, navs, dividends };
}
