import { CustomerDetailScreen } from '../../screens/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../../screens/customers/CustomerFormScreen';
import { CustomerListScreen } from '../../screens/customers/CustomerListScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import type { DetailParams, RecordFormParams } from '../params';
import { RootStack } from '../rootStack';

export type CustomerParamList = {
  CustomerList: undefined;
  CustomerDetail: DetailParams;
  CustomerForm: RecordFormParams | undefined;
  Search: undefined;
};

export const customerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CustomerList" component={CustomerListScreen} />
    <RootStack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <RootStack.Screen name="CustomerForm" component={CustomerFormScreen} />
    <RootStack.Screen name="Search" component={SearchScreen} />
  </RootStack.Group>
);
