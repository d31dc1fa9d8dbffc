import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/settings/Menu';
import { ReportRow } from '@/components/settings/ReportRow';
import { Page } from '@/components/ui/Page';

const GROUPS = {
  yours: [
    { screen: 'saved-places', icon: 'star-outline' },
    { screen: 'trips', icon: 'road-variant' },
  ],
  app: [
    { screen: 'settings', icon: 'cog-outline' },
    { screen: 'sources', icon: 'database-outline' },
  ],
} as const;

export default function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      {(['yours', 'app'] as const).map((group) => (
        <MenuGroup key={group} title={t(`pages.more.${group}`)}>
          {GROUPS[group].map(({ screen, icon }) => (
            <MenuLink
              key={screen}
              icon={icon}
              title={t(`pages.titles.${screen}`)}
              onPress={() => router.navigate(`/${screen}`)}
            />
          ))}
        </MenuGroup>
      ))}
      <MenuGroup>
        <ReportRow />
      </MenuGroup>
    </Page>
  );
}
