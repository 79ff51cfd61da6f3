import { useEffect, useLayoutEffect, useRef } from 'react';
import type { Face } from '../hooks/Face';
import { TOOL_MODES } from '../hooks/modes';
import { useNeedingScale } from '../hooks/modes/useNeedingScale';
import { useIsBlocked } from '../hooks/useChips';
import { useChoices } from '../hooks/useChoices';
import { useOpenSheet } from '../hooks/useOpenSheet';

function RunningMode({ useFace }: { useFace(): Face }) {
  const { faces } = useOpenSheet();
  const face = useFace();
  const last = useRef(face);
  useLayoutEffect(() => {
    last.current = face;
    faces.setState(face, true);
  });
  useEffect(() => () => last.current.leave?.(), []);
  return face.dialog;
}

/** Runs the mode in hand and publishes its face. It stands beside the board, so a change of mode redraws no plan. */
export function ModeHost() {
  const { tool, mode } = useChoices(choices => ({
    tool: choices.tool,
    mode: choices.mode,
  }));
  const isBlocked = useIsBlocked();
  const { useFace } =
    TOOL_MODES[tool].modes.find(({ label }) => label === mode) ??
    TOOL_MODES[tool];
  return (
    <RunningMode
      key={`${tool} ${mode} ${isBlocked}`}
      useFace={isBlocked ? useNeedingScale : useFace}
    />
  );
}
