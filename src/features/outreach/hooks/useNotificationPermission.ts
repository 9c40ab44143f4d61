import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../../platform/context';
import type { PermissionStatus } from '../../../platform/types';

interface NotificationPermission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Changes each time the status is read again, which happens on every return to the foreground. */
  checkTime: number;
  /** Resolves to false when the system refuses, after which only its settings can grant it. */
  requestPermission(): Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatform();
  const {
    data: status,
    dataUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: Infinity,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);

  return {
    status,
    checkTime: dataUpdatedAt,
    async requestPermission() {
      const result = await notifications.requestPermission();
      await refetch();
      return result === 'granted';
    },
  };
}
