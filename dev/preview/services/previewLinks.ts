import type { LinkService } from '../../../src/services/types';
import type { Simulator } from '../simulator/simulator';

const URL_PATTERN = /https?:\/\/\S+/;

/** Shows what a phone would pass to another app. It does not navigate. */
export function createPreviewLinks({
  logEvent,
  systemUi,
}: Simulator): LinkService {
  function showContent(title: string, content: string) {
    logEvent(title, content);
    systemUi.showNotice({
      title,
      text: content.replace(URL_PATTERN, '').trim(),
      url: URL_PATTERN.exec(content)?.[0],
    });
    return Promise.resolve();
  }

  return {
    openUrl: url => showContent('Link', url),
    openInMaps: urls => showContent('Maps', urls.google),
    shareText: text => showContent('Share', text),
  };
}
