import axios, { type AxiosInstance } from 'axios';
import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useConnectionStore } from '../store/connectionStore';
import { useSessionStore } from '../store/sessionStore';
import { isTransientError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

/** Sends the session's token unless the request sets its own, and records whether the server answers. */
export function createApiClient(baseUrl: string): AxiosInstance {
  const apiClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  apiClient.interceptors.request.use(request => {
    const token = useSessionStore.getState().session?.token;
    if (token && !request.headers.has('Authorization')) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    return request;
  });
  apiClient.interceptors.response.use(
    response => {
      useConnectionStore.setState({ isServerReachable: true });
      return response;
    },
    (error: unknown) => {
      if (!axios.isCancel(error)) {
        useConnectionStore.setState({
          isServerReachable: !isTransientError(error),
        });
      }
      throw error;
    },
  );
  return apiClient;
}

export const ApiClientContext = createContext<AxiosInstance | null>(null);

export function useApiClient(): AxiosInstance {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
