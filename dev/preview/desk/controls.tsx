import type { ComponentProps, ReactNode } from 'react';

import { Glyph, type GlyphName } from '../Glyph';

export const Group = ({ title, children }: { title: string; children: ReactNode }) => (
  <section>
    <h2>{title}</h2>
    <div className="controls">{children}</div>
  </section>
);

export const Control = ({
  icon,
  children,
  ...button
}: { icon: GlyphName } & ComponentProps<'button'>) => (
  <button className="control" {...button}>
    <Glyph name={icon} />
    {children}
  </button>
);
