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
