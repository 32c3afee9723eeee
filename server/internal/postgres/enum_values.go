package postgres

// The values of the enums that the operator's records use, in display order.
var (
	LineTypes      = []LineType{LineTypePrepaid, LineTypePostpaid, LineType4g, LineTypeFiber}
	UnitKinds      = []UnitKind{UnitKindData, UnitKindMinutes, UnitKindSMS}
	ServicePeriods = []ServicePeriod{ServicePeriodDay, ServicePeriodWeek, ServicePeriodMonth, ServicePeriodOnce}
	GiftTypes      = []GiftType{GiftTypeCredit, GiftTypeBill, GiftTypeSubscription, GiftTypeData}

	InvoiceCategories = []InvoiceCategory{
		InvoiceCategoryPlan, InvoiceCategoryUsage, InvoiceCategoryRoaming, InvoiceCategoryServices,
		InvoiceCategoryDevices, InvoiceCategoryOther, InvoiceCategoryDiscounts, InvoiceCategoryTaxes,
	}
)
