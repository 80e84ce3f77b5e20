import { ProductionFormScreen } from '../../screens/crusher/ProductionFormScreen';
import { QuarryOperationFormScreen } from '../../screens/quarry/QuarryOperationFormScreen';
import { SaleFormScreen } from '../../screens/sales/SaleFormScreen';
import type { EntryFormParams } from '../params';
import { RootStack } from '../rootStack';

export type WorkParamList = {
  SaleForm: (EntryFormParams & { customerId?: string; repeatedEntryId?: string }) | undefined;
  QuarryOperationForm: EntryFormParams | undefined;
  ProductionForm: EntryFormParams | undefined;
};

export const workScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SaleForm" component={SaleFormScreen} />
    <RootStack.Screen name="QuarryOperationForm" component={QuarryOperationFormScreen} />
    <RootStack.Screen name="ProductionForm" component={ProductionFormScreen} />
  </RootStack.Group>
);
