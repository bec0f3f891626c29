import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/** Short enough to feel instant, and long enough to skip the letters of a quick typist. */
const PAUSE_MS = 120;

/** The box's text. After a pause it becomes the screen's `q`, which a link or Back may also set. */
export function useSearchText(q: string): [text: string, setText: (text: string) => void] {
  const navigation = useNavigation<NavigationProp<{ Search: { q?: string } }, 'Search'>>();
  const [text, setText] = useState(q);
  const sent = useRef(q);

  useEffect(() => {
    if (q !== sent.current) setText(q);
    sent.current = q;
  }, [q]);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (text.trim() === sent.current) return;
      sent.current = text.trim();
      navigation.setParams({ q: sent.current || undefined });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigation, text]);

  return [text, setText];
}
