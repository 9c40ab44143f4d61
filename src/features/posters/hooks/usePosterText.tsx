import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useLeaveGuard } from '../../../components/form';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { PosterText } from '../posterSettings';

interface PosterTextState {
  /** As typed, so it may be untrimmed or too long. */
  text: PosterText;
  changeText: (change: Partial<PosterText>) => void;
  /** Leaving the editor asks for confirmation while `text` differs from this. */
  setSavedText: (text: PosterText) => void;
}

const PosterTextContext = createContext<PosterTextState | null>(null);

/** Renders its caller on every keystroke in the editor. */
export function usePosterText(): PosterTextState {
  return useRequiredContext(PosterTextContext, 'PosterTextContext');
}

/** Holds the heading and the message below the editor's screen, which a keystroke therefore does not render. */
export function PosterTextProvider({
  initialText,
  children,
}: PropsWithChildren<{ initialText: PosterText }>): ReactElement {
  const [text, setText] = useState(initialText);
  const [savedText, setSavedText] = useState(initialText);
  const isEdited = (field: keyof PosterText): boolean =>
    (text[field] ?? '').trim() !== (savedText[field] ?? '').trim();
  useLeaveGuard(isEdited('heading') || isEdited('message'));
  const changeText = (change: Partial<PosterText>): void =>
    setText(current => ({ ...current, ...change }));
  return (
    <PosterTextContext value={{ text, changeText, setSavedText }}>
      {children}
    </PosterTextContext>
  );
}
