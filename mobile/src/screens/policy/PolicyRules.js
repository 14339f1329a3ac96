import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { useDirectoryFilter } from '../../directory/useDirectoryFilter.js';
import { describePolicy } from './describePolicy.js';

export function PolicyRules({ policy }) {
  const { t } = useTranslation();
  const { company } = useDirectoryFilter();
  return describePolicy(t, policy, company.unit?.name).map(({ title, rows }) => (
    <Fragment key={title}>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {rows.map((row, position) => (
          <Row key={position} {...row} />
        ))}
      </Card>
    </Fragment>
  ));
}
