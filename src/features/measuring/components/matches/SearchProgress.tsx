import { Progress } from '../../../../shared/ui/kit';
import { Floating } from '../Floating';

export function SearchProgress(progress: { label: string; fraction: number }) {
  return (
    <Floating className="w-full max-w-sm px-4 py-3">
      <Progress {...progress} />
    </Floating>
  );
}
