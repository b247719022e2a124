import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, RowGroup } from '@/components';
import {
  Card,
  Icon,
  Inline,
  radii,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '@/design-system';
import { formatPhone } from '@/domain/phones';
import type { CardData } from '@/domain/records';
import {
  createMailUrl,
  createPhoneUrl,
  createVCard,
  createWebsiteUrl,
  getVCardFileName,
} from '@/domain/vcard';
import { useAsyncAction, useOpenUrl } from '@/features/app';
import { useDevice } from '@/hooks';
import { detailStrings as strings } from '@/strings/history';

interface ContactLink {
  icon: IconName;
  text: string;
  action: string;
  url: string;
}

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function QuickAction({ icon, label, onPress }: QuickActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.quickAction}>
      <Card align="center" gap="xs" style={styles.quickActionCard}>
        <Icon name={icon} color="accent" />
        <Text variant="caption" weight="semibold" color="accent" maxScale={1.3}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

function listLinks({ phones, emails, website }: CardData): ContactLink[] {
  return [
    ...phones.map((phone): ContactLink => ({
      icon: 'phone',
      text: formatPhone(phone),
      action: strings.call,
      url: createPhoneUrl(phone),
    })),
    ...emails.map((email): ContactLink => ({
      icon: 'mail',
      text: email,
      action: strings.mail,
      url: createMailUrl(email),
    })),
    ...(website ? [website] : []).map((address): ContactLink => ({
      icon: 'globe',
      text: address,
      action: strings.website,
      url: createWebsiteUrl(address),
    })),
  ];
}

export function CardDetails({ card }: { card: CardData }): ReactElement {
  const { sharing } = useDevice();
  const openUrl = useOpenUrl();
  const links = listLinks(card);
  const share = useAsyncAction(() =>
    sharing.shareText({
      name: getVCardFileName(card),
      mimeType: 'text/vcard',
      content: createVCard(card),
    }),
  );

  return (
    <>
      <Inline gap="sm">
        {uniqBy(links, (link) => link.action).map(({ icon, action, url }) => (
          <QuickAction key={action} icon={icon} label={action} onPress={() => openUrl(url)} />
        ))}
        <QuickAction icon="share-2" label={strings.share} onPress={share.run} />
      </Inline>
      {(links.length > 0 || card.address !== '') && (
        <RowGroup label={strings.contact}>
          {links.map(({ icon, text, url }, index) => (
            <Row
              key={index}
              icon={icon}
              title={text}
              trailing={null}
              onPress={() => openUrl(url)}
            />
          ))}
          {card.address !== '' && <Row icon="map-pin" title={card.address} />}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quickAction: { flex: 1, borderRadius: radii.card },
  quickActionCard: { paddingVertical: spacing.md, paddingHorizontal: 0 },
});
