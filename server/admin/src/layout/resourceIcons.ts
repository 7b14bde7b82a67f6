import AccountBalanceOutlined from '@mui/icons-material/AccountBalanceOutlined';
import CampaignOutlined from '@mui/icons-material/CampaignOutlined';
import FlagOutlined from '@mui/icons-material/FlagOutlined';
import ForumOutlined from '@mui/icons-material/ForumOutlined';
import HistoryOutlined from '@mui/icons-material/HistoryOutlined';
import NewspaperOutlined from '@mui/icons-material/NewspaperOutlined';
import StarBorderRounded from '@mui/icons-material/StarBorderRounded';
import StorefrontOutlined from '@mui/icons-material/StorefrontOutlined';

export const RESOURCE_ICONS = {
  reports: FlagOutlined,
  stores: StorefrontOutlined,
  ratings: StarBorderRounded,
  news: NewspaperOutlined,
  landmarks: AccountBalanceOutlined,
  banners: CampaignOutlined,
  feedback: ForumOutlined,
  actions: HistoryOutlined,
};

/** It is also the last segment of the resource's API path, and the prefix of its message keys. */
export type ResourceName = keyof typeof RESOURCE_ICONS;
