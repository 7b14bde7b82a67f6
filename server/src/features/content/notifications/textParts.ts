import type { TextSource, Translations } from './notificationKinds.ts';

/** Wraps `text` in bidirectional isolates, so that a name in either script cannot reorder the sentence around it. */
export function isolateText(text: string | null): string {
  return `\u2068${text ?? ''}\u2069`;
}

export function composeReason({ reason }: TextSource): Translations | null {
  return reason ? { en: `Reason: ${isolateText(reason)}`, ar: `السبب: ${isolateText(reason)}` } : null;
}
