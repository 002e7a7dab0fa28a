use sea_orm::ConnectionTrait;

use super::start_with_paid_conversion;

async fn assert_statement_is_refused(sql: &str, expected_message: &str) {
    let app = start_with_paid_conversion().await;

    let error = app.state.db.execute_unprepared(sql).await.unwrap_err();

    assert!(error.to_string().contains(expected_message), "got {error}");
}

#[tokio::test]
async fn ledger_entry_cannot_be_updated() {
    assert_statement_is_refused("UPDATE ledger_entries SET amount = 0", "append-only").await;
}

#[tokio::test]
async fn ledger_entry_cannot_be_deleted() {
    assert_statement_is_refused("DELETE FROM ledger_entries", "append-only").await;
}

#[tokio::test]
async fn promoter_balance_cannot_be_negative() {
    assert_statement_is_refused(
        "UPDATE promoter_balances SET available = -1",
        "check constraint",
    )
    .await;
}

#[tokio::test]
async fn brand_cannot_reserve_more_than_its_funds() {
    assert_statement_is_refused("UPDATE brand_balances SET reserved = 1", "unreserved_check").await;
}

#[tokio::test]
async fn conversion_cannot_be_paid_twice() {
    let sql = "INSERT INTO ledger_entries
            (brand_id, currency, source_account, target_account, amount, conversion_id, created_at)
        SELECT brand_id, currency, 'processing', 'paid', commission, id, now() FROM conversions";

    assert_statement_is_refused(sql, "ledger_entries_paid_once").await;
}

#[tokio::test]
async fn week_cannot_have_two_withdrawals_in_one_currency() {
    let sql = "INSERT INTO withdrawals (id, promoter_id, amount, currency, status, week_start, requested_at)
               SELECT gen_random_uuid(), promoter_id, amount, currency, status, week_start, now()
               FROM withdrawals";
    assert_statement_is_refused(sql, "withdrawals_once_per_week").await;
}

#[tokio::test]
async fn funding_cannot_be_credited_twice() {
    let sql = "INSERT INTO ledger_entries (brand_id, currency, source_account, target_account, amount, funding_id, created_at)
               SELECT brand_id, currency, 'external', 'funded', received_amount, id, now()
               FROM fundings";
    assert_statement_is_refused(sql, "ledger_entries_funded_once").await;
}
