import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { Cancelled, explainFailure } from '../../domain/errors';
import { afterClosing } from './afterClosing';

export interface Toast {
  readonly message: string;
  readonly action?: { readonly label: string; onPress(): void };
  /** A failure stays until it is dismissed. */
  readonly isFailure?: boolean;
}

export interface Answer<T> {
  readonly label: string;
  readonly value: T;
  readonly look?: 'primary' | 'outline' | 'danger';
}

export interface Question {
  readonly title: string;
  readonly message?: string;
  readonly answers: readonly Answer<unknown>[];
  settle(index: number | null): void;
}

interface Notices {
  toast: Toast | null;
  questions: readonly Question[];
  /** The open dialogs, lowest first. Notices show in the top one, since iOS presents a modal only from there. */
  layers: readonly string[];
  /** Where the screen in view would rather have its toast than at its foot. */
  spots: readonly string[];
}

export const useNotices = create<Notices>(() => ({
  toast: null,
  questions: [],
  layers: [],
  spots: [],
}));

/** Enters a component in one of the lists for as long as it is mounted and `isListed`. Gives its id there. */
export function useListed(
  list: 'layers' | 'spots',
  isListed: boolean,
): string | undefined {
  const id = useId();
  useEffect(() => {
    if (isListed) {
      useNotices.setState(now => ({ [list]: [...now[list], id] }));
      return () =>
        useNotices.setState(now => ({
          [list]: now[list].filter(other => other !== id),
        }));
    }
  }, [id, isListed, list]);
  return isListed ? id : undefined;
}

export function showToast(message: string, action?: Toast['action']): void {
  useNotices.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useNotices.setState({ toast: null });
}

/** Hides a toast that is no longer true, unless another has taken its place. */
export function withdrawToast(message: string): void {
  if (useNotices.getState().toast?.message === message) {
    hideToast();
  }
}

export function showFailure(error: unknown): void {
  if (!(error instanceof Cancelled)) {
    useNotices.setState({
      toast: { message: explainFailure(error), isFailure: true },
    });
  }
}

/** Asks in a dialog of our own, since `Alert` does nothing on desktop. Cancel gives null. */
export function ask<T>(question: {
  title: string;
  message?: string;
  answers: readonly Answer<T>[];
}): Promise<T | null> {
  return new Promise(resolve => {
    const asked: Question = {
      ...question,
      settle(index) {
        useNotices.setState(({ questions }) => ({
          questions: questions.filter(other => other !== asked),
        }));
        afterClosing(() =>
          resolve(index === null ? null : question.answers[index].value),
        );
      },
    };
    useNotices.setState(({ questions }) => ({
      questions: [...questions, asked],
    }));
  });
}

export async function askFirst({
  action,
  danger,
  ...words
}: {
  title: string;
  message?: string;
  action: string;
  danger?: boolean;
}): Promise<boolean> {
  return (
    (await ask({
      ...words,
      answers: [
        { label: action, value: true, look: danger ? 'danger' : 'primary' },
      ],
    })) ?? false
  );
}
