export interface OtherTabs<News> {
  tell(news: News): void;
  leave(): void;
}

/** A phone has no other tabs. */
export const joinOtherTabs = <News>(
  _name: string,
  _onNews: (news: News) => void
): OtherTabs<News> => ({
  tell: () => undefined,
  leave: () => undefined,
});
