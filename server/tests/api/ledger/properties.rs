use std::cell::{Cell, RefCell};
use std::collections::{HashMap, HashSet};
use std::mem::discriminant;

use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::{Config, RngSeed, TestRunner};
use rust_decimal::Decimal;
use sea_orm::EntityTrait;
use test_support::TestApp;
use test_support::fakes::PayoutMode;
use tokio::runtime::Builder;
use vouchmint::entities::conversion::{self, ConversionState};
use vouchmint::entities::{brand_balance, funding, funding_refund, promoter_balance};
use vouchmint::money::Currency;

use super::marketplace::{Marketplace, Operation};

const SEED: u64 = 1;
const CASE_COUNT: u32 = 8;
const MAX_OPERATION_COUNT: usize = 150;
const OPERATION_KIND_COUNT: usize = 12;

#[test]
fn money_invariants_hold_after_every_operation() {
    let config = Config {
        cases: CASE_COUNT,
        rng_seed: RngSeed::Fixed(SEED),
        max_shrink_iters: 50,
        failure_persistence: None,
        ..Config::default()
    };
    let sequences = prop::collection::vec(generate_operation(), 1..MAX_OPERATION_COUNT);
    let accepted_kinds = RefCell::new(HashSet::new());
    let payout_count = Cell::new(0);

    let result = TestRunner::new(config).run(&sequences, |operations| {
        let runtime = Builder::new_current_thread().enable_all().build().unwrap();
        runtime.block_on(async {
            let mut marketplace = Marketplace::start().await;
            for operation in operations {
                if marketplace.apply_operation(operation).await {
                    accepted_kinds.borrow_mut().insert(discriminant(&operation));
                }
                assert_money_is_conserved(&marketplace.app).await;
                assert_no_conversion_is_paid_twice(&marketplace.app).await;
                marketplace.app.assert_audit_passes().await;
            }
            payout_count.update(|count| count + marketplace.app.payments.get_paid_payouts().len());
        });
        Ok(())
    });

    result.unwrap();
    // The invariants would also hold for sequences in which everything is refused.
    assert_eq!(accepted_kinds.borrow().len(), OPERATION_KIND_COUNT);
    assert!(
        payout_count.get() >= 10,
        "payout_count is {}",
        payout_count.get()
    );
}

fn generate_operation() -> impl Strategy<Value = Operation> {
    let generate_index = any::<Index>;
    let generate_amount = |max_cents: i64| (1..max_cents).prop_map(|cents| Decimal::new(cents, 2));
    let payout_modes = vec![
        PayoutMode::Complete,
        PayoutMode::Fail,
        PayoutMode::PayThenTimeOut,
    ];
    prop_oneof![
        50 => (generate_index(), generate_amount(20_000))
            .prop_map(|(index, amount)| Operation::SendPostback(index, amount)),
        20 => generate_index().prop_map(Operation::Approve),
        8 => generate_index().prop_map(Operation::Reject),
        6 => generate_index().prop_map(Operation::Void),
        14 => (generate_index(), prop::option::of(generate_amount(5_000)))
            .prop_map(|(index, amount)| Operation::RefundSale(index, amount)),
        20 => (generate_index(), 1..60_u32)
            .prop_map(|(index, amount)| Operation::Fund(index, amount)),
        8 => (generate_index(), 1..15_u32)
            .prop_map(|(index, amount)| Operation::RefundFunds(index, amount)),
        40 => generate_index().prop_map(Operation::Withdraw),
        2 => generate_index().prop_map(Operation::DeletePromoter),
        2 => generate_index().prop_map(Operation::DeleteBrandOwner),
        25 => select(payout_modes).prop_map(Operation::RunJobs),
        12 => (1..6_i64).prop_map(Operation::AdvanceDays),
    ]
}

/// Funded equals unreserved plus reserved plus paid out plus refunded, and no part is negative.
/// Reserved and paid money is read from the promoters' side.
async fn assert_money_is_conserved(app: &TestApp) {
    let mut unaccounted_funds: HashMap<Currency, Decimal> = HashMap::new();
    for funding in load_rows::<funding::Entity>(app).await {
        *unaccounted_funds.entry(funding.currency).or_default() +=
            funding.received_amount.unwrap_or_default();
    }
    let mut subtract_part = |currency, amount: Decimal| {
        assert!(amount >= Decimal::ZERO, "balance is {amount} {currency}");
        *unaccounted_funds.entry(currency).or_default() -= amount;
    };
    for balance in load_rows::<brand_balance::Entity>(app).await {
        subtract_part(balance.currency, balance.unreserved);
    }
    for balance in load_rows::<promoter_balance::Entity>(app).await {
        assert!(balance.pending.min(balance.awaiting_funds) >= Decimal::ZERO);
        for amount in [balance.available, balance.processing, balance.paid] {
            subtract_part(balance.currency, amount);
        }
    }
    for refund in load_rows::<funding_refund::Entity>(app).await {
        subtract_part(refund.currency, refund.amount);
    }
    assert!(
        unaccounted_funds.values().all(Decimal::is_zero),
        "unaccounted_funds is {unaccounted_funds:?}"
    );
}

/// Each payout that the provider made equals the conversions that are still attached to its
/// withdrawal, so none of them can be part of another payout.
async fn assert_no_conversion_is_paid_twice(app: &TestApp) {
    let mut conversions = load_rows::<conversion::Entity>(app).await;
    for payout in app.payments.get_paid_payouts() {
        let attached_commission: Decimal = conversions
            .extract_if(.., |conversion| {
                conversion.withdrawal_id == Some(payout.withdrawal_id)
            })
            .map(|conversion| conversion.commission)
            .sum();
        assert_eq!(attached_commission, payout.amount);
    }
    let paid_without_payout = conversions
        .iter()
        .find(|conversion| conversion.state == ConversionState::Paid);
    assert_eq!(paid_without_payout, None);
}

async fn load_rows<E: EntityTrait>(app: &TestApp) -> Vec<E::Model> {
    E::find().all(&app.state.db).await.unwrap()
}
