import { resolveSite } from '@inro/rules/companyApps.js';
import { parseUrl } from '@inro/rules/hosts.js';
import { useTranslation } from 'react-i18next';
import { fetchBookmarks } from '../../api/browser.js';
import { describeError } from '../../api/errors.js';
import { useApiList } from '../../api/hooks.js';
import { CompanyApps } from '../../browser/CompanyApps.js';
import { useOpenLink } from '../../browser/useOpenLink.js';
import { useTabs } from '../../browser/useTabs.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card, SectionTitle } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { ScrollBody } from '../../components/Screen.js';
import { StateMessage } from '../../components/StateMessage.js';
import { Text } from '../../components/Text.js';
import { useOnline, usePolicy } from '../../session/context.js';
import { AddressBar } from './AddressBar.js';
import { RemovableRow } from './RemovableRow.js';
import { TabList } from './TabList.js';
import { BOOKMARKS, useBookmarkChanges } from './useBookmarkChanges.js';

const MOST_SITES_LISTED = 30;

function Bookmarks({ onOpen }) {
  const { t } = useTranslation();
  const { items, error, isPending, refetch, hasNextPage, fetchNextPage } = useApiList(BOOKMARKS, fetchBookmarks);
  const { remove } = useBookmarkChanges();
  const online = useOnline();
  if (error)
    return (
      <Banner
        kind="error"
        message={describeError(t, error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  return (
    <Card>
      {items.length === 0 && (
        <Row
          leading={<Icon name="star-outline" tone="secondary" />}
          subtitle={t(isPending ? 'common.loading' : 'browser.noBookmarks')}
        />
      )}
      {items.map((bookmark) => (
        <RemovableRow
          key={bookmark.id}
          icon="star"
          title={bookmark.title}
          subtitle={new URL(bookmark.url).hostname}
          onPress={() => onOpen(bookmark.url)}
          removeLabel={t('common.remove', { name: bookmark.title })}
          canRemove={online}
          onRemove={() => remove(bookmark)}
        />
      ))}
      {hasNextPage && <Button kind="plain" label={t('browser.moreBookmarks')} onPress={() => fetchNextPage()} />}
    </Card>
  );
}

function PermittedSites({ onOpen }) {
  const { t } = useTranslation();
  const policy = usePolicy();
  const patterns = policy.browserAllowlist
    .slice(0, MOST_SITES_LISTED + policy.connectors.length)
    .filter((pattern) => !resolveSite(policy, parseUrl(`https://${pattern}`))?.app);
  if (patterns.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('browser.permittedSites')}</SectionTitle>
      <Card>
        {patterns.map((pattern) => (
          <Row
            key={pattern}
            leading={<Icon name="web" tone="secondary" />}
            {...(!pattern.startsWith('*') && { chevron: true, onPress: () => onOpen(`https://${pattern}`) })}
          >
            <Text>{pattern.startsWith('*') ? t('browser.sitesUnder', { domain: pattern.slice(2) }) : pattern}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function StartPage() {
  const { t } = useTranslation();
  const { tabs } = useTabs();
  const openLink = useOpenLink();
  const isEmpty = usePolicy().browserAllowlist.length === 0;
  return (
    <>
      <AddressBar onOpen={openLink} />
      <ScrollBody>
        {isEmpty ? (
          <StateMessage icon="web" title={t('browser.nothingPermitted')} hint={t('browser.nothingPermittedHint')} />
        ) : (
          <>
            <CompanyApps />
            {tabs.length > 0 && <SectionTitle>{t('browser.openTabs')}</SectionTitle>}
            {tabs.length > 0 && <TabList />}
            <SectionTitle>{t('browser.bookmarks')}</SectionTitle>
            <Bookmarks onOpen={openLink} />
            <PermittedSites onOpen={openLink} />
          </>
        )}
      </ScrollBody>
    </>
  );
}
