import AccountBalanceOutlined from '@mui/icons-material/AccountBalanceOutlined';
import AddLocationAltOutlined from '@mui/icons-material/AddLocationAltOutlined';
import CampaignOutlined from '@mui/icons-material/CampaignOutlined';
import DifferenceOutlined from '@mui/icons-material/DifferenceOutlined';
import FlagOutlined from '@mui/icons-material/FlagOutlined';
import ForumOutlined from '@mui/icons-material/ForumOutlined';
import GavelOutlined from '@mui/icons-material/GavelOutlined';
import HistoryOutlined from '@mui/icons-material/HistoryOutlined';
import NewspaperOutlined from '@mui/icons-material/NewspaperOutlined';
import StarBorderRounded from '@mui/icons-material/StarBorderRounded';
import StorefrontOutlined from '@mui/icons-material/StorefrontOutlined';
import VerifiedUserOutlined from '@mui/icons-material/VerifiedUserOutlined';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import EditLocationAltOutlined from '@mui/icons-material/EditLocationAltOutlined';
import PeopleAltOutlined from '@mui/icons-material/PeopleAltOutlined';

export const RESOURCE_ICONS = {
  reports: FlagOutlined,
  appeals: GavelOutlined,
  stores: StorefrontOutlined,
  users: PeopleAltOutlined,
  'ownership-requests': VerifiedUserOutlined,
  'duplicate-reviews': DifferenceOutlined,
  ratings: StarBorderRounded,
  'store-imports': UploadFileOutlined,
  'unplaced-stores': AddLocationAltOutlined,
  suggestions: EditLocationAltOutlined,
  news: NewspaperOutlined,
  landmarks: AccountBalanceOutlined,
  banners: CampaignOutlined,
  feedback: ForumOutlined,
  actions: HistoryOutlined,
};

/** It is also the last segment of the resource's API path, and the prefix of its message keys. */
export type ResourceName = keyof typeof RESOURCE_ICONS;
