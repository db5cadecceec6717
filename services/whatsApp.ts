import type { LinkOpener } from '@/services/adapters/types';

/** `wa.me` links also open in a browser, so only the app's own scheme shows that it is installed. */
const WHATSAPP_SCHEME_URL = 'whatsapp://send';
/** `encodeURIComponent` throws on half a surrogate pair, which cutting text at a length limit leaves. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

export interface WhatsAppMessage {
  /** E.164. */
  phone: string;
  text: string;
}

function buildChatUrl({ phone, text }: WhatsAppMessage): string {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(text.replace(LONE_SURROGATE, ''))}`;
}

/** Opens the chat with `message` typed in. `unavailable`: WhatsApp is missing or refused the link. */
export async function openWhatsAppChat(
  linkOpener: LinkOpener,
  message: WhatsAppMessage,
): Promise<'opened' | 'unavailable'> {
  const url = buildChatUrl(message);
  try {
    if (!(await linkOpener.canOpenUrl(WHATSAPP_SCHEME_URL))) return 'unavailable';
    await linkOpener.openUrl(url);
    return 'opened';
  } catch {
    return 'unavailable';
  }
}
