import { Badge } from '@/ui/Badge';
import { KeyRoundIcon } from '@/ui/icons';

export function ProtectedBadge() {
  return <Badge label="Password protected" tone="accent" icon={KeyRoundIcon} />;
}
