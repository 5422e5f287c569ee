import logger from '@nozbe/watermelondb/utils/common/logger';

// WatermelonDB logs each step of opening a database.
logger.silence();
