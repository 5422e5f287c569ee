import type { Row } from '@/database/Change';
import type { ArchiveModel } from '@/database/models/ArchiveModel';

export type { ArchiveEntry, ArchiveWarning } from '@/database/jsonFormats';

export type Archive = Row<ArchiveModel>;
