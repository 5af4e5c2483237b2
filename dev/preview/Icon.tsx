import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';

export function Icon({ icon }: { icon: IconDefinition }) {
  const [width, height, , , path] = icon.icon;

  return (
    <svg className="icon" viewBox={`0 0 ${width} ${height}`} aria-hidden>
      <path d={String(path)} />
    </svg>
  );
}
