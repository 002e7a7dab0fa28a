use std::io::Write;

use anyhow::Context;
use chrono::TimeDelta;
use clap::{Subcommand, value_parser};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::billing::service::extend_plan;
use crate::entities::{brand, user};
use crate::state::AppState;
use crate::validation::validate_email;

#[derive(Subcommand)]
pub enum PlanCommand {
    /// Activate the plan of an owner's brand, or extend it if it is active
    Activate {
        /// The email address of the brand's owner
        email: String,
        /// The number of days to add
        #[arg(long, value_parser = value_parser!(i64).range(1..=3650))]
        days: i64,
    },
}

impl PlanCommand {
    pub async fn run_command(
        self,
        state: &AppState,
        output: &mut impl Write,
    ) -> anyhow::Result<()> {
        let Self::Activate { email, days } = self;
        let brand = find_brand_by_owner_email(state, &validate_email("EMAIL", &email)?).await?;
        let brand = extend_plan(state, brand.id, TimeDelta::days(days)).await?;
        let renews_at = brand.plan_renews_at.unwrap_or_default().format("%F %R UTC");
        Ok(writeln!(
            output,
            "The plan of {} is active until {renews_at}.",
            brand.name
        )?)
    }
}

async fn find_brand_by_owner_email(state: &AppState, email: &str) -> anyhow::Result<brand::Model> {
    let owner = user::Entity::find()
        .filter(user::Column::Email.eq(email))
        .one(&state.db)
        .await?
        .with_context(|| format!("no account has the email address {email}"))?;
    brand::Entity::find()
        .filter(brand::Column::OwnerId.eq(owner.id))
        .one(&state.db)
        .await?
        .with_context(|| format!("the account {email} has no brand"))
}
