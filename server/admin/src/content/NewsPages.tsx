import SmartDisplayOutlined from '@mui/icons-material/SmartDisplayOutlined';
import type { ReactElement } from 'react';
import { required, TextInput, useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';

import type { Schemas } from '../api/types.ts';
import { ChoiceInput } from '../forms/ChoiceInput.tsx';
import { ContentForm } from '../forms/ContentForm.tsx';
import { ImageUploadInput } from '../forms/ImageUploadInput.tsx';
import { TimestampInput } from '../forms/TimestampInput.tsx';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow } from '../lists/ListRow.tsx';
import { StatusBadge } from '../ui/Badge.tsx';
import { EditLink } from '../ui/EditLink.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { TargetAreaInputs, TargetAreaNote } from './TargetArea.tsx';

const KINDS: Schemas['NewsKind'][] = ['article', 'video'];
const KIND_CHOICES = { source: 'kind', values: KINDS, labelPrefix: 'news.kinds' };

function NewsRow({ entry: post }: { entry: Schemas['AdminNewsPost'] }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      tile={
        <IconTile
          icon={post.kind === 'video' ? SmartDisplayOutlined : RESOURCE_ICONS.news}
          imageUrl={post.thumbnailUrl}
        />
      }
      title={post.title}
      badges={<StatusBadge status={post.status} />}
      facts={[post.advertiser, translate(`news.kinds.${post.kind}`), formatDateTime(post.publishedAt)]}
      actions={<EditLink path={`/news/${post.id}`} />}
    >
      <TargetAreaNote entry={post} />
    </ListRow>
  );
}

export function NewsList(): ReactElement {
  return <ListPage resource="news" row={NewsRow} tabs={KIND_CHOICES} isSearchable />;
}

function KindDependentInputs(): ReactElement {
  const isVideo = useWatch({ name: 'kind' }) === 'video';
  return (
    <>
      {isVideo && (
        <TextInput
          source="videoUrl"
          type="url"
          label="news.fields.videoUrl"
          helperText="news.videoUrlHint"
          validate={required()}
        />
      )}
      <TextInput
        source="body"
        label="news.fields.body"
        helperText="form.paragraphsHint"
        validate={isVideo ? [] : required()}
        multiline
        minRows={isVideo ? 4 : 10}
      />
    </>
  );
}

export function NewsForm(): ReactElement {
  return (
    <ContentForm
      sideInputs={
        <>
          <ImageUploadInput
            source="imageUrl"
            label="news.fields.imageUrl"
            helperText="news.imageHint"
            aspectRatio={16 / 9}
          />
          <TimestampInput source="publishedAt" label="news.fields.publishedAt" helperText="form.startHint" />
          <TextInput source="advertiser" label="advertising.advertiser" helperText="advertising.postAdvertiserHint" />
          <TargetAreaInputs />
        </>
      }
    >
      <ChoiceInput label="news.fields.kind" {...KIND_CHOICES} />
      <TextInput source="title" label="news.fields.title" helperText={false} validate={required()} />
      <KindDependentInputs />
    </ContentForm>
  );
}
