import { Box, Link, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslate } from 'react-admin';

import { markTextDirection } from '../../../src/textDirection.ts';
import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { buildMapUrl } from '../ui/mapUrl.ts';
import { PhotoLinks } from '../ui/PhotoLinks.tsx';

const LINK_FIELDS = ['website', 'instagram', 'facebook'] as const;

function Panel({ titleKey, children }: PropsWithChildren<{ titleKey: string }>): ReactElement {
  const translate = useTranslate();
  return (
    <Box sx={{ flex: '1 1 280px', minWidth: 0, p: 2, border: 1, borderColor: 'divider', borderRadius: 1 }}>
      <Typography sx={{ fontWeight: 600, mb: 0.5 }}>{translate(titleKey)}</Typography>
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: 'fit-content(72px) 1fr',
          columnGap: 2,
          rowGap: 0.5,
          m: 0,
          typography: 'body2',
        }}
      >
        {children}
      </Box>
    </Box>
  );
}

/** It renders nothing without `children`. */
function Detail({
  labelKey,
  href,
  children,
}: PropsWithChildren<{ labelKey: string; href?: string | null }>): ReactNode {
  const translate = useTranslate();
  const value = typeof children === 'string' ? <bdi>{markTextDirection(children)}</bdi> : children;
  return (
    children && (
      <>
        <Box component="dt" sx={{ color: 'text.secondary' }}>
          {translate(labelKey)}
        </Box>
        <Box component="dd" sx={{ m: 0 }}>
          {href ? (
            <Link href={href} target="_blank" rel="noreferrer" underline="hover">
              {value}
            </Link>
          ) : (
            value
          )}
        </Box>
      </>
    )
  );
}

export function RequesterPanel({ request }: { request: Schemas['AdminStoreRequest'] }): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <Panel titleKey="storeRequests.fromMember">
      <Detail labelKey="storeForm.name">{request.requesterName}</Detail>
      <Detail labelKey="storeForm.phone" href={`tel:${request.phone}`}>
        {request.formattedPhone}
      </Detail>
      <Detail labelKey="storeRequests.joined">{formatDateTime(request.requesterJoinedAt)}</Detail>
      <Detail labelKey="storeForm.photos">
        <PhotoLinks urls={request.photos} />
      </Detail>
    </Panel>
  );
}

export function StorePanel({
  titleKey,
  store,
}: {
  titleKey: string;
  store: Schemas['AdminRequestedStore'];
}): ReactElement {
  const translate = useTranslate();
  return (
    <Panel titleKey={titleKey}>
      <Detail labelKey="storeForm.name" href={store.status === 'published' ? `/share/stores/${store.id}` : null}>
        {store.name}
      </Detail>
      <Detail labelKey="storeForm.phone" href={`tel:${store.phone}`}>
        {store.formattedPhone}
      </Detail>
      <Detail labelKey="storeForm.whatsapp" href={`https://wa.me/${store.whatsapp?.slice(1)}`}>
        {store.whatsapp}
      </Detail>
      {LINK_FIELDS.map(field => (
        <Detail key={field} labelKey={`storeForm.${field}`} href={store[field]}>
          {store[field]}
        </Detail>
      ))}
      <Detail labelKey="storeForm.address" href={buildMapUrl(store)}>
        {store.address || translate('landmarks.showOnMap')}
      </Detail>
      <Detail labelKey="storeRequests.owner">{store.ownerEmail ?? translate('stores.unclaimed')}</Detail>
      <Detail labelKey="storeForm.photos">{store.coverUrl && <PhotoLinks urls={[store.coverUrl]} />}</Detail>
    </Panel>
  );
}
