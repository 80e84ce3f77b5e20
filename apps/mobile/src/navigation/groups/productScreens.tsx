import { AdjustmentFormScreen } from '../../screens/products/AdjustmentFormScreen';
import { PriceLimitsFormScreen } from '../../screens/products/PriceLimitsFormScreen';
import { ProductDetailScreen } from '../../screens/products/ProductDetailScreen';
import { ProductFormScreen } from '../../screens/products/ProductFormScreen';
import { ProductListScreen } from '../../screens/products/ProductListScreen';
import type { DetailParams, EntryFormParams, ProductDetailParams, RecordFormParams } from '../params';
import { RootStack } from '../rootStack';

export type ProductParamList = {
  ProductList: undefined;
  ProductDetail: ProductDetailParams;
  ProductForm: RecordFormParams | undefined;
  PriceLimitsForm: DetailParams;
  AdjustmentForm: (EntryFormParams & { productId?: string }) | undefined;
};

export const productScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ProductList" component={ProductListScreen} />
    <RootStack.Screen name="ProductDetail" component={ProductDetailScreen} />
    <RootStack.Screen name="ProductForm" component={ProductFormScreen} />
    <RootStack.Screen name="PriceLimitsForm" component={PriceLimitsFormScreen} />
    <RootStack.Screen name="AdjustmentForm" component={AdjustmentFormScreen} />
  </RootStack.Group>
);
