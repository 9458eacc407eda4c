import { useReducer, type ReactElement, type ReactNode } from 'react';
import { Row } from './Row';
import { Section } from './Section';

type Props = { title: string; hint?: string; startsOpen?: boolean; children: ReactNode };

export function Collapsible({ title, hint, startsOpen = false, children }: Props): ReactElement {
  const [isOpen, toggle] = useReducer((was) => !was, startsOpen);
  return (
    <Section>
      <Row
        label={title}
        hint={hint}
        tone="primary"
        strong
        end={isOpen ? 'minus' : 'plus'}
        aria-expanded={isOpen}
        onPress={toggle}
      />
      {isOpen && children}
    </Section>
  );
}
