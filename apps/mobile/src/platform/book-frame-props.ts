import type { Ref } from 'react';

export interface BookFrameHandle {
  post(message: string): void;
}

export interface BookFrameProps {
  ref: Ref<BookFrameHandle>;
  title: string | undefined;
  onMessage: (message: string) => void;
  /** A page-turning key, pressed while the focus was outside the frame. */
  onKey: (key: string) => void;
}
