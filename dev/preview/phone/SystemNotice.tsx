import type { Notice } from '../simulator/systemUi';

export function SystemNotice({ title, text, url }: Notice) {
  return (
    <div className="system-notice" role="status" aria-label={title}>
      <strong>{title}</strong>
      {text && <span>{text}</span>}
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      )}
    </div>
  );
}
