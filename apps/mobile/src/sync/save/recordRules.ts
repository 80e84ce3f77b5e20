import {
  createEntryRecord,
  deleteEntryRecord,
  deleteMasterRecord,
  MASTER_RECORD_RULES,
  updateEntryRecord,
} from '@toshdaftar/domain';

import type { AnyRecord, Entity } from '../../database/records';
import type { RuleContext } from './ruleContext';

/** The domain's rules of any entity. Each validates its input, and returns the record or throws a RuleError. */
export interface RecordRules {
  createRecord(input: object, context: RuleContext): AnyRecord;
  updateRecord(record: AnyRecord, changes: object, context: RuleContext): AnyRecord;
  deleteRecord(record: AnyRecord, context: RuleContext): AnyRecord;
}

export function getRecordRules(entity: Entity): RecordRules {
  if (entity === 'entry') {
    return {
      createRecord: createEntryRecord,
      updateRecord: updateEntryRecord,
      deleteRecord: deleteEntryRecord,
    };
  }
  return {
    ...MASTER_RECORD_RULES[entity],
    deleteRecord: (record, context) => deleteMasterRecord(entity, record, context),
  };
}
