import { useState, type ReactNode } from 'react';
import {
  Card,
  ChoiceRow,
  Column,
  ConfirmSheet,
  Icon,
  Row,
  Text,
} from '../../../shared/components';

interface Props {
  templates: string[];
  chosen: string;
  /** A template then takes the place of the driver's own words only after a question. */
  edited: boolean;
  fill(template: string): string;
  onChoose(template: string): void;
}

export function TemplatePicker({
  templates,
  chosen,
  edited,
  fill,
  onChoose,
}: Props): ReactNode {
  const [asking, setAsking] = useState<string | null>(null);

  if (templates.length === 0)
    return (
      <Card>
        <Row gap="md">
          <Icon name="chatbubbles-outline" color="muted" size={26} />
          <Column fill>
            <Text type="strong">No templates</Text>
            <Text type="secondary" color="muted">
              Your company has not added any yet. Write your own text below.
            </Text>
          </Column>
        </Row>
      </Card>
    );

  return (
    <>
      <Column role="radiogroup" aria-label="Templates" gap="sm">
        {[...new Set(templates)].map(template => (
          <ChoiceRow
            key={template}
            label={fill(template)}
            chosen={template === chosen}
            onPress={() => (edited ? setAsking(template) : onChoose(template))}
          />
        ))}
      </Column>
      {asking !== null && (
        <ConfirmSheet
          title="Replace your text?"
          text="The template takes the place of what you typed."
          confirm={{
            label: 'Use template',
            onPress() {
              setAsking(null);
              onChoose(asking);
            },
          }}
          cancelLabel="Keep my text"
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
