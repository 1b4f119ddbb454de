import fc from 'fast-check';
import { applyOrderChanges, planMove, sortByOrder } from './itemOrder';

function createItems(orders: number[]) {
  return orders.map((order, index) => ({ id: String(index), order }));
}

it('keeps the array order of items with equal order', () => {
  const sortedItems = sortByOrder(createItems([1, 0, 0]));

  expect(sortedItems.map((item) => item.id)).toEqual(['1', '2', '0']);
});

it.each([
  ['to the start', 0, -1024],
  ['into a gap', 1, 5],
  ['to the end', 3, 1054],
])('changes only the item that moves %s', (_name, targetIndex, expectedOrder) => {
  const changes = planMove(createItems([0, 10, 20, 30]), '2', targetIndex);

  expect([...changes]).toEqual([['2', expectedOrder]]);
});

it.each([4999, 5001])('changes two of 10,000 consecutive orders to move to %i', (targetIndex) => {
  const items = createItems(Array.from({ length: 10_000 }, (_, index) => index));

  expect(planMove(items, '5000', targetIndex).size).toBe(2);
});

it('changes nothing when the item is already at the target index', () => {
  expect(planMove(createItems([0, 0, 0]), '1', 1).size).toBe(0);
});

it('puts the item at the target index for any orders, including equal ones', () => {
  const orders = fc.array(fc.integer({ min: -3, max: 6 }), { minLength: 1, maxLength: 12 });
  const property = fc.property(orders, fc.nat(), fc.nat(), (itemOrders, source, target) => {
    const items = createItems(itemOrders);
    const itemId = String(source % items.length);
    const targetIndex = target % items.length;
    const expectedIds = sortByOrder(items)
      .map((item) => item.id)
      .filter((id) => id !== itemId);
    expectedIds.splice(targetIndex, 0, itemId);

    const movedItems = applyOrderChanges(items, planMove(sortByOrder(items), itemId, targetIndex));

    expect(sortByOrder(movedItems).map((item) => item.id)).toEqual(expectedIds);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
