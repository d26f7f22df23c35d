import type {DeviceControls} from '../device/types';
import {usePolledValue} from './usePolledValue';

interface ActivitySectionProps {
  getDevice: () => DeviceControls;
}

/** Lists what a phone would have shown outside the app. */
export function ActivitySection({getDevice}: ActivitySectionProps) {
  const log = usePolledValue(async () => ({...getDevice().log}));
  return (
    <section>
      <h2>Outside the app</h2>
      <p>Notifications, opened links and shared items appear here.</p>
      <div className="list">
        {log?.shownNotifications.map((message, index) => (
          <button
            key={index}
            onClick={() => getDevice().openNotification(message)}>
            {message.title} <small>{message.body}</small>
          </button>
        ))}
        {log?.openedUrls.map((url, index) => (
          <a key={index} href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        ))}
        {log?.sharedFiles.map((file, index) => (
          <a
            key={index}
            href={file.url}
            download={file.fileName}
            target="_blank"
            rel="noreferrer">
            {file.fileName}
          </a>
        ))}
        {log?.sharedTexts.map((text, index) => (
          <span key={index}>{text}</span>
        ))}
      </div>
    </section>
  );
}
