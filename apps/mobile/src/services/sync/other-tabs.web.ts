import type { OtherTabs } from './other-tabs';

export function joinOtherTabs<News>(name: string, onNews: (news: News) => void): OtherTabs<News> {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event: MessageEvent<News>) => onNews(event.data);
  return {
    // Not closed: a write that is still under way is announced when it ends.
    leave: () => (channel.onmessage = null),
    tell: news => channel.postMessage(news),
  };
}
