import { useMemo, useRef } from 'react';
import { showSaveError, showToast } from '../../../components/common';
import type { ShareEvent } from '../../../database/records';
import { useLatest } from '../../../hooks/useLatest';
import { i18n } from '../../../i18n';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { useAccount } from '../../../services/account';
import { useShareCounter } from '../../settings';
import { buildMessengerUrl, MESSENGER_PROBE_URL } from '../messengerUrl';

type ShareChannel = 'sheet' | 'whatsapp' | 'gallery';

/** Stored on the ShareEvent. */
type ShareDetails = Partial<
  Pick<
    ShareEvent,
    'creationId' | 'clientId' | 'recipientPhone' | 'purpose' | 'reference'
  >
>;

export type FileShare = SharedFile & ShareDetails & { caption?: string };
type TextShare = ShareDetails & { text: string };
type ChatShare = TextShare & { phoneNumber: string };

export interface ShareResult {
  /** The logged ShareEvent. Null for a visitor, and when it could not be stored. */
  eventId: string | null;
}

/**
 * Each action shows its own failure, and resolves to null after one or while another is pending.
 * An event means opened, never delivered.
 */
interface ShareActions {
  shareFile(share: FileShare): Promise<ShareResult | null>;
  shareText(share: TextShare): Promise<ShareResult | null>;
  /** Opens the share sheet instead when WhatsApp is missing. */
  openChat(share: ChatShare): Promise<ShareResult | null>;
  /** Opens the share sheet instead when the permission is denied. */
  saveToGallery(share: FileShare): Promise<ShareResult | null>;
  copyText(text: string): void;
}

export function useShareActions(): ShareActions {
  const { shareSheet, linking, clipboard, mediaLibrary } = usePlatform();
  const accountRef = useLatest(useAccount());
  const countShare = useShareCounter();
  const isOpeningRef = useRef(false);

  return useMemo(() => {
    const t = i18n.getFixedT(null, 'share');

    /** Resolves to null after a failure or while another target is opening. */
    async function openExclusively(
      openTarget: () => Promise<ShareChannel>,
    ): Promise<ShareChannel | null> {
      if (isOpeningRef.current) {
        return null;
      }
      isOpeningRef.current = true;
      try {
        return await openTarget();
      } catch {
        showToast(t('failed'), { tone: 'error' });
        return null;
      } finally {
        isOpeningRef.current = false;
      }
    }

    async function runShare(
      details: ShareDetails,
      openTarget: () => Promise<ShareChannel>,
    ): Promise<ShareResult | null> {
      const account = accountRef.current;
      const channel = await openExclusively(openTarget);
      if (!channel) {
        return null;
      }
      countShare();
      const event = await account?.repositories.shareEvent
        .save({ ...details, channel, at: new Date().toISOString() })
        .catch(showSaveError);
      return { eventId: event?.id ?? null };
    }

    async function openFileSheet(
      file: SharedFile,
      caption?: string,
    ): Promise<ShareChannel> {
      if (caption && !shareSheet.supportsCaption) {
        clipboard.copyText(caption);
        showToast(t('captionCopied'), { tone: 'info', position: 'top' });
      }
      await shareSheet.shareFile(
        file,
        shareSheet.supportsCaption ? caption : undefined,
      );
      return 'sheet';
    }

    return {
      shareFile: ({ path, mimeType, caption, ...details }) =>
        runShare(details, () => openFileSheet({ path, mimeType }, caption)),
      shareText: ({ text, ...details }) =>
        runShare(details, async () => {
          await shareSheet.shareText(text);
          return 'sheet';
        }),
      openChat: ({ phoneNumber, text, ...details }) =>
        runShare({ ...details, recipientPhone: phoneNumber }, async () => {
          const chatUrl = buildMessengerUrl(phoneNumber, text);
          if (await linking.canOpenUrl(MESSENGER_PROBE_URL)) {
            await linking.openUrl(chatUrl);
            return 'whatsapp';
          }
          showToast(t('messengerMissing'), { tone: 'info', position: 'top' });
          await shareSheet.shareText(text || chatUrl);
          return 'sheet';
        }),
      saveToGallery: ({ path, mimeType, caption, ...details }) =>
        runShare(details, async () => {
          if ((await mediaLibrary.saveFile({ path, mimeType })) === 'saved') {
            showToast(t('savedToGallery'));
            return 'gallery';
          }
          showToast(t('galleryDenied'), { tone: 'warning', position: 'top' });
          return openFileSheet({ path, mimeType }, caption);
        }),
      copyText(text) {
        clipboard.copyText(text);
        showToast(i18n.t('copied'));
      },
    };
  }, [accountRef, clipboard, countShare, linking, mediaLibrary, shareSheet]);
}
