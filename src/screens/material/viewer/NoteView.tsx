import { renderNoteHtml } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useBottomPadding } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { radii, spacing, typography, useTheme } from '../../../theme';

export function NoteView({ title, text }: { title: string; text: string }): ReactNode {
  const { HtmlView } = useServices();
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();

  const html = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
  body {
    margin: 0;
    padding: ${spacing.xs}px ${spacing.lg}px ${paddingBottom}px;
    font: ${typography.body.fontSize}px/1.6 system-ui, sans-serif;
    overflow-wrap: anywhere;
    color: ${colors.text};
    background: ${colors.background};
  }
  h2 { margin: ${spacing.xl}px 0 ${spacing.sm}px; font-size: ${typography.heading.fontSize}px; }
  h2:first-child { margin-top: ${spacing.sm}px; }
  p { margin: ${spacing.sm}px 0; }
  .item { display: flex; }
  .marker { flex: none; min-width: ${spacing.xl}px; font-weight: bold; color: ${colors.accent}; }
  .tip {
    margin: ${spacing.lg}px 0;
    padding: ${spacing.md}px ${spacing.lg}px;
    border-radius: ${radii.control}px;
    background: ${colors.accentTint};
  }
</style>
<body>${renderNoteHtml(text)}</body>`;

  return (
    <HtmlView
      html={html}
      accessibilityLabel={title}
      style={{ backgroundColor: colors.background }}
    />
  );
}
