import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { OutputFile } from '../../stand-ins/deviceStore';
import type { PhoneControls } from '../phoneControls';
import { LogSection } from './LogSection';

function FileRow({ file }: { file: OutputFile }): ReactElement {
  const url = useMemo(() => URL.createObjectURL(file.blob), [file]);
  return (
    <>
      {file.mimeType.startsWith('image/') && <img src={url} alt="" />}
      <div>
        <a href={url} download={file.fileName}>
          {file.fileName}
        </a>{' '}
        ({Math.ceil(file.blob.size / 1024)} KB)
        <p>{file.caption}</p>
      </div>
    </>
  );
}

function renderFiles(files: OutputFile[]): ReactElement[] {
  return files.map(file => <FileRow file={file} />).reverse();
}

/** Everything that the app handed to the system, newest first. */
export function OutputLog({
  controls,
}: {
  controls: PhoneControls;
}): ReactElement {
  const state = useStore(controls.store);

  return (
    <>
      <LogSection
        title="Shared"
        emptyText="Files and text sent to the share sheet appear here."
        rows={[
          ...renderFiles(state.sharedFiles),
          ...state.sharedTexts.toReversed(),
        ]}
      />
      <LogSection
        title="Saved and printed"
        emptyText="Files sent to the gallery, to storage or to a printer appear here."
        rows={renderFiles([...state.savedFiles, ...state.printedFiles])}
      />
      <LogSection
        title="Opened links"
        emptyText="Chats, calls, maps and web pages appear here."
        rows={state.openedLinks.toReversed()}
      />
      <LogSection
        title="Clipboard"
        emptyText="Copied text appears here."
        rows={state.copiedTexts.slice(-1)}
      />
      <LogSection
        title="Scheduled notifications"
        emptyText="Reminders appear here."
        rows={state.notifications.map(({ title, body, link, triggerTime }) => (
          <>
            <button onClick={() => controls.pressNotification(link)}>
              Open
            </button>
            <div>
              {title}, {new Date(triggerTime).toLocaleString()}
              <p>{body}</p>
            </div>
          </>
        ))}
      />
    </>
  );
}
