import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { PropsWithChildren } from 'react';
import { Icon } from '../Icon';

interface CardProps {
  title: string;
  icon: IconDefinition;
}

export function Card({ title, icon, children }: PropsWithChildren<CardProps>) {
  return (
    <section className="card">
      <h2>
        <Icon icon={icon} />
        {title}
      </h2>
      {children}
    </section>
  );
}
