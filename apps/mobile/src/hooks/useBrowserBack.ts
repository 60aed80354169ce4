import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** While there is an `onBack`, the browser's Back calls it in place of leaving the screen. */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!onBack) return;
    return navigation?.addListener('beforeRemove', event => {
      // What a screen asks for, such as going on after a save, names that screen as its source.
      if (event.data.action.source) return;
      event.preventDefault();
      onBack();
    });
  }, [navigation, onBack]);
}
