export { getErrorCode, getErrorField, type ErrorCode } from '../../sync/errorCodes';
