import type { Project } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { orBlank } from '../../../shared/domain/numbers/parseNumber';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { UndoRedo } from '../../../shared/ui/job/ProjectTopBar';
import {
  Page,
  parseName,
  parseText,
  ScrollBody,
  Section,
  TopBar,
  ValueField,
} from '../../../shared/ui/kit';
import {
  CurrencyField,
  UnitSystemField,
} from '../../../shared/ui/RegionFields';
import { switchCurrency, switchUnitSystem } from '../application/projectEdits';

const parseClient = orBlank(parseText);

export default function DetailsScreen() {
  const project = useJob(job => job.project);
  const edit = useEdit();
  const change = (fields: Partial<Project>) =>
    edit('Change project details', job => [
      updated('projects', job.project, fields),
    ]);
  return (
    <Page>
      <TopBar title="Project details">
        <UndoRedo />
      </TopBar>
      <ScrollBody>
        <Section title="Project">
          <ValueField
            label="Name"
            maxLength={200}
            text={project.name}
            parse={parseName}
            onCommit={name => change({ name })}
          />
          <ValueField
            label="Client"
            maxLength={200}
            placeholder="Optional"
            text={project.client ?? ''}
            parse={parseClient}
            onCommit={client => change({ client })}
          />
        </Section>
        <Section title="Units and currency">
          <UnitSystemField
            value={project.unitSystem}
            hint="Quantities and prices convert together, so the total holds."
            onChange={system =>
              edit('Change unit system', job => switchUnitSystem(job, system))
            }
          />
          <CurrencyField
            value={project.currency}
            hint="Changing it converts nothing: every price keeps its figure."
            onChange={currency =>
              edit(
                'Change currency',
                job => switchCurrency(job, currency),
                `Prices are now in ${currency}. None was converted.`,
              )
            }
          />
        </Section>
      </ScrollBody>
    </Page>
  );
}
