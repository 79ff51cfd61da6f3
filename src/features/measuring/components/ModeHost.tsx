import { useLayoutEffect } from 'react';
import { pageOf } from '../application/KeptDrafts';
import type { Face } from '../hooks/Face';
import { TOOL_MODES } from '../hooks/modes';
import { useNeedingScale } from '../hooks/modes/useNeedingScale';
import { useIsBlocked } from '../hooks/useChips';
import { useChoices } from '../hooks/useChoices';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { useUnfinishedWork } from '../hooks/useUnfinishedWork';

function RunningMode({ useFace }: { useFace(): Face }) {
  const { faces } = useOpenSheet();
  const face = useFace();
  useLayoutEffect(() => faces.setState(face, true));
  useUnfinishedWork(face);
  return face.dialog;
}

/** Runs the mode in hand and publishes its face. It stands beside the board, so a change of mode redraws no plan. */
export function ModeHost() {
  const { tool, mode } = useChoices(choices => ({
    tool: choices.tool,
    mode: choices.mode,
  }));
  const isBlocked = useIsBlocked();
  const page = pageOf(useOpenSheet().sheet);
  const { useFace } =
    TOOL_MODES[tool].modes.find(({ label }) => label === mode) ??
    TOOL_MODES[tool];
  return (
    <RunningMode
      key={`${tool} ${mode} ${isBlocked} ${page}`}
      useFace={isBlocked ? useNeedingScale : useFace}
    />
  );
}
