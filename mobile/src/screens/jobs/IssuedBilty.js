import { formatDay } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { PAY_BASES } from '@bilty/domain/statuses.js';
import { Card, dotted, Facts, routeLabel } from '../../components';
import { LockedPaper } from '../../components/LockedPaper';
import { ifGiven, printedWeight } from '../../documents/parts';

export function IssuedBilty({ bilty }) {
  return (
    <LockedPaper
      resource="bilties"
      record={bilty}
      title={bilty.number}
      why={`Issued on ${formatDay(bilty.issuedDay)}. It cannot be changed.`}
    >
      <Card title={routeLabel(bilty)}>
        <Facts
          items={[
            ['Vehicle number', bilty.vehicleNo],
            ['Driver', dotted(bilty.driverName, formatPhone(bilty.driverPhone))],
            ['Consignor', bilty.consignor],
            ['Consignee', bilty.consignee],
          ]}
        />
      </Card>
      <Card>
        <Facts
          items={[
            ['Goods', bilty.goods],
            ['Packages', bilty.packages],
            ['Weight', printedWeight(bilty.weightKg)],
            ['Declared value', ifGiven(bilty.declaredValue, formatMoneyBrief)],
            ['E-way bill', bilty.ewayBillNo],
            ['Remarks', bilty.remarks],
            ['Who pays', PAY_BASES[bilty.payBasis]],
            ['Freight', ifGiven(bilty.freight, formatMoneyBrief), { strong: true }],
          ]}
        />
      </Card>
    </LockedPaper>
  );
}
